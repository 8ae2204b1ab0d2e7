import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import AppSwitcherGuard from './AppSwitcherGuard';

// The radio can keep JavaScript alive while the system closes our window and
// later opens another. So what belongs to a window is done each time one mounts.
const registerApp = ({name, Root, links, log}) => {
  const Window = () => {
    useEffect(() => {
      links.readLaunchingLink();
    }, []);

    return (
      <>
        <Root />
        <AppSwitcherGuard log={log} />
      </>
    );
  };

  AppRegistry.registerComponent(name, () => Window);
};

export {registerApp};
