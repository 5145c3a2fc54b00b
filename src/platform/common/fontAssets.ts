import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

export const FONT_ASSETS = { regular, semibold };
