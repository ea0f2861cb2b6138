import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { themedStyles } from '../../globalStyles';
import {
  COVER_LAYOUT,
  coverLayoutOf,
  KEEPSAKE_COLORS,
  KEEPSAKE_FONTS,
  PAGE_LAYOUT,
} from '../../records';
import { joinParts } from '../../utilities';
import { Photo } from '../../widgets';

const PAPER_MARGIN = 14;
const POINTS_PER_MM = 1.25;
const scaled = millimetres => millimetres * POINTS_PER_MM;

const typeOf = (size, color, lineHeight = PAGE_LAYOUT.lineHeight) => {
  const fontSize = scaled(size * PAGE_LAYOUT.mmPerPoint);
  return {
    maxWidth: scaled(PAGE_LAYOUT.textWidth),
    fontFamily: KEEPSAKE_FONTS[Platform.OS],
    fontSize,
    lineHeight: fontSize * lineHeight,
    textAlign: 'center',
    color: KEEPSAKE_COLORS[color],
  };
};

/** A keepsake's `cover` to scale, from the layout that prints it. Paper has no dark theme or large text. */
export const CoverPreview = ({ cover }) => {
  const { t } = useTranslation('keepsake');
  const styles = useStyles();
  const { title, captionParts, dedication, notice, photoNames } = cover;
  const { titleSize, hasDedication, photoColumns, photoSide } = coverLayoutOf(
    cover,
    photoNames.length
  );
  const line = (text, style) => (
    <Text allowFontScaling={false} style={style}>
      {text}
    </Text>
  );

  return (
    <View role="group" aria-label={t('preview')} style={styles.paper}>
      <View style={styles.frame}>
        {photoNames.length > 0 && (
          <View
            style={[
              styles.photos,
              { width: scaled(photoColumns * (photoSide + COVER_LAYOUT.photoGap) + 1) },
            ]}
          >
            {photoNames.map(name => (
              <Photo key={name} name={name} side={scaled(photoSide)} style={styles.photo} />
            ))}
          </View>
        )}
        {line(title, typeOf(titleSize, 'ink', PAGE_LAYOUT.headingLineHeight))}
        {line(joinParts(...captionParts), styles.caption)}
        <View style={styles.ornament}>
          <View style={styles.rule} />
          <View style={styles.diamond} />
          <View style={styles.rule} />
        </View>
        {hasDedication && line(dedication, styles.dedication)}
        {!!notice && line(notice, styles.notice)}
      </View>
    </View>
  );
};

CoverPreview.propTypes = { cover: PropTypes.object.isRequired };

const useStyles = themedStyles(colors => ({
  paper: {
    alignSelf: 'center',
    padding: scaled(PAPER_MARGIN),
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: KEEPSAKE_COLORS.paper,
  },
  frame: {
    width: scaled(PAGE_LAYOUT.width),
    height: scaled(PAGE_LAYOUT.height),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: KEEPSAKE_COLORS.rule,
  },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: scaled(PAGE_LAYOUT.spaceBelowPhotos),
  },
  photo: {
    margin: scaled(COVER_LAYOUT.photoGap / 2),
    borderRadius: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: KEEPSAKE_COLORS.rule,
    backgroundColor: KEEPSAKE_COLORS.paper,
  },
  caption: { ...typeOf(COVER_LAYOUT.captionSize, 'accent'), marginTop: scaled(4) },
  ornament: {
    height: scaled(PAGE_LAYOUT.ornamentHeight),
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaled(2.5),
  },
  rule: {
    width: scaled(14),
    height: StyleSheet.hairlineWidth,
    backgroundColor: KEEPSAKE_COLORS.rule,
  },
  diamond: {
    width: scaled(2),
    height: scaled(2),
    backgroundColor: KEEPSAKE_COLORS.accent,
    transform: [{ rotate: '45deg' }],
  },
  dedication: { ...typeOf(COVER_LAYOUT.dedicationSize, 'ink'), fontStyle: 'italic' },
  notice: { ...typeOf(COVER_LAYOUT.noticeSize, 'quiet'), marginTop: scaled(4) },
}));
