import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;

export const YOUTUBE_TERMS_URL = 'https://www.youtube.com/t/terms';
export const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';
