import { translate } from '../../localization';
import { dragFrame } from './cropFrame';
import './cropDialog.css';

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];
const FIRST_FRAME = { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 };
const KEY_STEPS = {
  ArrowLeft: [-0.02, 0],
  ArrowRight: [0.02, 0],
  ArrowUp: [0, -0.02],
  ArrowDown: [0, 0.02],
};

const element = (tag, properties, ...children) => {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
};

/** The browser's cropper. Resolves to the chosen frame's edges as fractions, or to `null`. */
export const askForPart = address =>
  new Promise(resolve => {
    let frame = FIRST_FRAME;
    const picture = element('img', { src: address, alt: '' });
    const outline = element('div', { className: 'frame' });

    const show = next => {
      frame = next;
      const insets = [frame.top, 1 - frame.right, 1 - frame.bottom, frame.left];
      outline.style.inset = insets.map(inset => `${inset * 100}%`).join(' ');
    };

    const handle = (edges, className, ariaLabel) => {
      const button = element('button', { className, ariaLabel });
      button.addEventListener('pointerdown', down => {
        const start = frame;
        button.setPointerCapture(down.pointerId);
        button.onpointermove = ({ clientX, clientY }) =>
          show(
            dragFrame(start, edges, [
              (clientX - down.clientX) / picture.width,
              (clientY - down.clientY) / picture.height,
            ])
          );
      });
      button.addEventListener('lostpointercapture', () => {
        button.onpointermove = null;
      });
      button.addEventListener('keydown', ({ key }) => {
        if (KEY_STEPS[key]) show(dragFrame(frame, edges, KEY_STEPS[key]));
      });
      return button;
    };
    outline.append(
      handle(Object.keys(frame), 'whole', translate('device:crop.whole')),
      ...CORNERS.map(corner =>
        handle(corner.split(' '), `corner ${corner}`, translate(`device:crop.${corner}`))
      )
    );
    show(frame);

    const dialog = element('dialog', {
      className: 'cropper',
      ariaLabel: translate('device:crop.title'),
    });
    const answer = (value, key) =>
      element('button', { className: value, onclick: () => dialog.close(value) }, translate(key));
    dialog.append(
      element('div', { className: 'stage' }, element('div', {}, picture, outline)),
      element(
        'div',
        { className: 'answers' },
        answer('cancel', 'cancel'),
        answer('keep', 'device:crop.keep')
      )
    );

    const onBack = () => dialog.close();
    window.addEventListener('popstate', onBack);
    dialog.addEventListener('close', () => {
      window.removeEventListener('popstate', onBack);
      dialog.remove();
      resolve(dialog.returnValue === 'keep' ? frame : null);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
