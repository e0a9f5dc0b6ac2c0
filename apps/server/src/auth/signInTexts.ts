import type { Language } from '@homnay/contracts';

export const SIGN_IN_LINK_MINUTES = 15;

interface SignInTexts {
  title: string;
  instruction: string;
  buttonLabel: string;
  notice: string;
}

export const SIGN_IN_TEXTS: Record<Language, SignInTexts> = {
  en: {
    title: 'Sign in to Homnay',
    instruction: 'Open this link on the phone where you entered your e-mail address.',
    buttonLabel: 'Open Homnay',
    notice: `The link works once and expires after ${SIGN_IN_LINK_MINUTES} minutes. If you didn’t ask for it, you can ignore it.`,
  },
  vi: {
    title: 'Đăng nhập vào Homnay',
    instruction: 'Hãy mở liên kết này trên điện thoại mà bạn đã nhập địa chỉ e-mail.',
    buttonLabel: 'Mở Homnay',
    notice: `Liên kết chỉ dùng được một lần và hết hạn sau ${SIGN_IN_LINK_MINUTES} phút. Nếu bạn không yêu cầu, hãy bỏ qua.`,
  },
  es: {
    title: 'Inicia sesión en Homnay',
    instruction: 'Abre este enlace en el teléfono donde escribiste tu correo electrónico.',
    buttonLabel: 'Abrir Homnay',
    notice: `El enlace funciona una sola vez y caduca a los ${SIGN_IN_LINK_MINUTES} minutos. Si no lo pediste, puedes ignorarlo.`,
  },
  fr: {
    title: 'Connectez-vous à Homnay',
    instruction: 'Ouvrez ce lien sur le téléphone où vous avez saisi votre adresse e-mail.',
    buttonLabel: 'Ouvrir Homnay',
    notice: `Le lien ne fonctionne qu’une fois et expire après ${SIGN_IN_LINK_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez-le.`,
  },
};
