/* Dark in both themes, like the photo viewer. */
.cropper {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  display: flex;
  flex-direction: column;
  background: #0b0c0e;
  overflow: hidden;
  user-select: none;
}
.cropper button {
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
}
.cropper .stage {
  flex: 1;
  display: grid;
  place-items: center;
  container-type: size;
  overflow: hidden;
}
.cropper .stage > div {
  position: relative;
}
.cropper img {
  display: block;
  max-width: calc(100cqw - 44px);
  max-height: calc(100cqh - 44px);
}
.cropper .frame {
  position: absolute;
  outline: 1px solid #fff;
  box-shadow: 0 0 0 100vmax rgb(11 12 14 / 60%);
}
.cropper .frame button {
  position: absolute;
  touch-action: none;
  cursor: move;
}
.cropper .whole {
  width: 100%;
  height: 100%;
}
.cropper .frame .corner {
  width: 44px;
  height: 44px;
  margin: -22px;
  background: radial-gradient(#fff 9px, transparent 10px);
}
.cropper .top {
  top: 0;
}
.cropper .bottom {
  bottom: 0;
}
.cropper .left {
  left: 0;
}
.cropper .right {
  right: 0;
}
.cropper .answers {
  box-sizing: border-box;
  align-self: center;
  width: min(100%, 480px);
  display: flex;
  gap: 10px;
  padding: 10px 20px;
}
.cropper .answers button {
  flex: 1;
  min-height: 48px;
  border: 1px solid #fff;
  border-radius: 4px;
  font:
    1rem ZillaSlab-Medium,
    serif;
  cursor: pointer;
}
.cropper .answers .keep {
  background: #fff;
  color: #0b0c0e;
}
