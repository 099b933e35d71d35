import mapValues from 'lodash/mapValues';
import { useEffect } from 'react';
import { Header } from '@kit/frame/Header';
import { Screen } from '@kit/frame/Screen';
import { downloaded } from '@shop/downloaded';
import { Pending } from '@shop/Pending';
import { SCREENS, TABS } from '../screens/routes';
import { Waiting } from '../screens/Waiting';
import { useWords } from '../i18n/useWords';
import { useOnline } from '../state/hooks';

/** @import { Component, Route, Tab } from '../screens/routes' */

/** @type {(() => Promise<unknown>)[]} */
const loaders = [];

/** @param {Route<unknown> | Tab} route @returns {Component} */
function componentOf(route) {
  if ('component' in route) return route.component;

  /** @param {Parameters<typeof Pending>[0]} props */
  function Meanwhile(props) {
    const { t } = useWords();
    if (!('title' in route)) return <Waiting title={t('app.name')} {...props} />;
    return (
      <Screen header={<Header title={t(route.title)} />}>
        <Pending {...props} />
      </Screen>
    );
  }

  const { load, Downloaded } = downloaded(route.load, Meanwhile);
  loaders.push(load);
  return function LazyScreen(props) {
    return <Downloaded online={useOnline()} {...props} />;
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
