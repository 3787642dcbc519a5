import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '@phrasefinch/contract/auth';
import type { Language } from '@phrasefinch/contract/languages';

import type { Email } from './mailer';

interface SignInTexts {
  formatSubject: (code: string) => string;
  instruction: string;
  expiry: string;
  footer: string;
}

// The translations are model-written.
const SIGN_IN_TEXTS: Record<Language, SignInTexts> = {
  en: {
    formatSubject: (code) => `Your Phrasefinch sign-in code: ${code}`,
    instruction: 'Enter this code in the app to sign in:',
    expiry: `It works once and expires in ${MINUTES} minutes.`,
    footer: 'If you didn’t ask for this code, you can ignore this email.',
  },
  'zh-Hant': {
    formatSubject: (code) => `你的 Phrasefinch 登入驗證碼：${code}`,
    instruction: '請在 App 中輸入這組驗證碼來登入：',
    expiry: `驗證碼只能使用一次，並會在 ${MINUTES} 分鐘後失效。`,
    footer: '如果你沒有索取驗證碼，請直接忽略這封信。',
  },
  'zh-Hans': {
    formatSubject: (code) => `你的 Phrasefinch 登录验证码：${code}`,
    instruction: '请在应用中输入以下验证码完成登录：',
    expiry: `验证码仅可使用一次，${MINUTES} 分钟内有效。`,
    footer: '如果这不是你本人的操作，请忽略此邮件。',
  },
  ja: {
    formatSubject: (code) => `Phrasefinch のログインコード：${code}`,
    instruction: 'アプリにこのコードを入力してログインしてください。',
    expiry: `コードは一度だけ使用でき、有効期限は${MINUTES}分です。`,
    footer: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  ko: {
    formatSubject: (code) => `Phrasefinch 로그인 코드: ${code}`,
    instruction: '앱에 아래 코드를 입력해 로그인하세요.',
    expiry: `코드는 한 번만 사용할 수 있으며 ${MINUTES}분 후에 만료됩니다.`,
    footer: '코드를 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
  },
  es: {
    formatSubject: (code) => `Tu código de acceso a Phrasefinch: ${code}`,
    instruction: 'Introduce este código en la app para iniciar sesión:',
    expiry: `Solo se puede usar una vez y caduca en ${MINUTES} minutos.`,
    footer: 'Si no has solicitado este código, puedes ignorar este correo.',
  },
  fr: {
    formatSubject: (code) => `Votre code de connexion Phrasefinch\u00a0: ${code}`,
    instruction: 'Saisissez ce code dans l’application pour vous connecter\u00a0:',
    expiry: `Il est à usage unique et expire dans ${MINUTES} minutes.`,
    footer: 'Si vous n’avez pas demandé ce code, vous pouvez ignorer cet e-mail.',
  },
  de: {
    formatSubject: (code) => `Dein Anmeldecode für Phrasefinch: ${code}`,
    instruction: 'Gib diesen Code in der App ein, um dich anzumelden:',
    expiry: `Er ist einmal gültig und läuft in ${MINUTES} Minuten ab.`,
    footer: 'Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
};

/** `code` is digits and the texts are constants, so nothing in the HTML needs escaping. */
export function createSignInEmail(code: string, language: Language): Email {
  const { formatSubject, instruction, expiry, footer } = SIGN_IN_TEXTS[language];
  return {
    subject: formatSubject(code),
    text: [instruction, code, expiry, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:24px;background:#F1F5F9;color:#0F1720;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:420px;margin:auto;padding:32px;border-radius:24px;background:#FFFFFF">
      <h1 style="margin:0;color:#0A6B9E;font-size:22px">Phrasefinch</h1>
      <p>${instruction}</p>
      <p style="padding:16px;border-radius:16px;background:#E2F3FC;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p>${expiry}</p>
      <p style="margin:0;color:#566575;font-size:13px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
