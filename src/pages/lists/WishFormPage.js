import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WishActions } from '../../actions';
import { useFormDraft, useRecord } from '../../hooks';
import { WISH_ITEM_FIELDS } from '../../records';
import { tidyLine } from '../../utilities';
import { FormFields, FormPage, PhotosField } from '../shared';

const LAYOUT = [['name'], ['designer'], ['store', 'price'], ['priority'], ['linkText'], ['notes']];

export const WishFormPage = () => {
  const { t } = useTranslation('lists');
  const wish = useRecord('wishItem', useRoute().params?.id);
  const form = useFormDraft(WISH_ITEM_FIELDS, wish ?? { priority: 2 });
  return (
    <FormPage
      title={t(wish ? 'wish.edit' : 'wish.new')}
      form={form}
      save={WishActions.save}
      savedMessage={() => t('wish.saved', { name: tidyLine(form.values.name) })}
    >
      <PhotosField form={form} isSingle />
      <FormFields form={form} layout={LAYOUT} />
    </FormPage>
  );
};
