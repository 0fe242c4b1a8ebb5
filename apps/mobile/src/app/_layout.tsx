import '../../global.css';

import { preloadRoute } from '~/shared/lib';

export { RootLayout as default } from '~/view/root';
export { ErrorBoundary } from '~/widget/access';

// The router would otherwise request these one after another on the way to the first screen.
preloadRoute(() => import('./(tabs)/_layout'));
preloadRoute(() => import('./(tabs)/index'));
preloadRoute(() => import('./welcome'));
