import { SIGN_IN_DEEP_LINK_PREFIX, type Language } from '@homnay/contracts';
import { html } from 'hono/html';

import type { Mail } from './mailer';
import { SIGN_IN_TEXTS } from './signInTexts';

type Html = ReturnType<typeof html>;

/** Styles are inline because mail clients drop style sheets. */
function renderDocument(language: Language, link: string, head?: Html): Html {
  const { title, instruction, buttonLabel, notice } = SIGN_IN_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head}
      </head>
      <body
        style="margin: 0; padding: 32px 16px; background: #f4f7f9; color: #101418; font: 16px/1.5 Inter, system-ui, sans-serif"
      >
        <div
          style="max-width: 400px; margin: 0 auto; padding: 24px; background: #ffffff; border: 1px solid #d8e1e7; border-radius: 14px"
        >
          <h1 style="margin: 0; font-size: 26px; line-height: 1.25">${title}</h1>
          <p style="margin: 12px 0 24px">${instruction}</p>
          <a
            href="${link}"
            style="display: block; padding: 12px; border-radius: 10px; background: #0369a1; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none"
            >${buttonLabel}</a
          >
          <p style="margin: 24px 0 0; color: #54626d; font-size: 14px">${notice}</p>
        </div>
      </body>
    </html>`;
}

export async function renderSignInMail(
  language: Language,
  link: string
): Promise<Omit<Mail, 'to'>> {
  const { title, instruction, notice } = SIGN_IN_TEXTS[language];
  return {
    subject: title,
    text: [instruction, link, notice].join('\n\n'),
    html: (await renderDocument(language, link)).toString(),
  };
}

/** Redirects to the app. The button serves browsers that open an app only after a tap. */
export function renderOpenAppPage(language: Language, token: string): Html {
  const deepLink = SIGN_IN_DEEP_LINK_PREFIX + token;
  const redirect = html`<meta http-equiv="refresh" content="0; url=${deepLink}" />`;
  return renderDocument(language, deepLink, redirect);
}
