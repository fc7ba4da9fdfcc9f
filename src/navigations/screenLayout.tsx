import {Suspense, type ReactElement} from 'react';
import {Screen} from '../components/Screen';
import {RowsSkeleton} from '../components/Skeleton';

const whileLoading = (
  <Screen title="Caserito">
    <RowsSkeleton />
  </Screen>
);

/** Screens draw their own header, and the heavy ones load on first use. */
export const navigatorProps = {
  screenOptions: {headerShown: false},
  screenLayout: ({children}: {children: ReactElement}) => (
    <Suspense fallback={whileLoading}>{children}</Suspense>
  ),
};
