import Screen from './Screen';
import StackHeader from './StackHeader';

/** A screen with a back button. `actions` are the trailing buttons of its header. */
export default function StackScreen({ title, actions, isClosable, ...screenProps }) {
  const header = (
    <StackHeader title={title} isClosable={isClosable}>
      {actions}
    </StackHeader>
  );
  return <Screen header={header} {...screenProps} />;
}
