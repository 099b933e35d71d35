import mapValues from 'lodash/mapValues';
import { useCallback, useEffect, useState } from 'react';
import { Header } from '@kit/Header';
import { Screen } from '@kit/Screen';
import { Pending } from '@shop/Pending';
import { BackHeader } from '../screens/headers';
import { SCREENS, TABS } from '../screens/routes';
import { useWords } from '../i18n/useWords';
import { useOnline } from '../state/hooks';

/** @import { Component, Route, Tab } from '../screens/routes' */

/** @type {(() => Promise<unknown>)[]} */
const loaders = [];

/**
 * Unlike `React.lazy`, this tries again after a download that failed, and draws loaded code without a wait.
 * @param {Route<unknown> | Tab} route
 * @returns {Component}
 */
function componentOf(route) {
  if ('component' in route) return route.component;
  /** @type {Component | undefined} */
  let Loaded;
  const load = async () => (Loaded ??= await route.load());
  loaders.push(load);

  return function LazyScreen(props) {
    const { t } = useWords();
    const online = useOnline();
    const [outcome, setOutcome] = useState(Loaded ? 'loaded' : 'loading');
    const attempt = useCallback(
      () =>
        void load().then(
          () => setOutcome('loaded'),
          () => setOutcome('failed'),
        ),
      [],
    );
    useEffect(attempt, [attempt, online]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen
        header={'title' in route ? <Header title={t(route.title)} /> : <BackHeader title={t('app.name')} />}
      >
        <Pending failure={outcome === 'failed' ? { code: 'offline' } : undefined} onRetry={attempt} />
      </Screen>
    );
  };
}

export const TAB_COMPONENTS = mapValues(TABS, componentOf);
export const SCREEN_COMPONENTS = mapValues(SCREENS, componentOf);

/** Once the first screen is up, fetches the others, so that they open when the connection is gone. */
export function usePreloadedScreens() {
  const online = useOnline();
  useEffect(() => {
    if (online) Promise.allSettled(loaders.map((load) => load()));
  }, [online]);
}
