const VISIBLE_DURATION_MS = 10_000;

const CONTAINER_STYLE =
  'position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; display: grid; gap: 8px';

const BANNER_STYLE = `display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 20px;
  background: #f2f2f7; color: #111; box-shadow: 0 8px 24px #0008; cursor: pointer;
  font: 14px/1.3 system-ui, sans-serif; text-align: left; white-space: pre-line;
  text-size-adjust: 100%`;

const createElement = (tagName, style, properties) =>
  Object.assign(document.createElement(tagName), { style, ...properties });

let container;

/** Draws a message over the app, as a phone does. */
export const showBanner = ({ title, body }, onTap) => {
  container ??= document.body.appendChild(
    createElement('div', CONTAINER_STYLE, { id: 'notification-banners' }),
  );
  const banner = createElement('button', BANNER_STYLE, {
    onclick: () => {
      banner.remove();
      onTap();
    },
  });
  banner.append(
    createElement('small', 'color: #555', { textContent: 'ESTRUENDO' }),
    createElement('strong', '', { textContent: title }),
    body,
  );
  container.prepend(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
};

export const removeBanners = () => container?.replaceChildren();
