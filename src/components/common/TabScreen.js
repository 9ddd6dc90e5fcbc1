import Screen from './Screen';
import TabHeader from './TabHeader';

/** A screen above the tab bar. `actions` are the buttons beside its title. */
export default function TabScreen({ title, subtitle, actions, ...screenProps }) {
  const header = (
    <TabHeader title={title} subtitle={subtitle}>
      {actions}
    </TabHeader>
  );
  return <Screen hasTabBar header={header} {...screenProps} />;
}
