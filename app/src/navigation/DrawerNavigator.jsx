import { createDrawerNavigator } from '@react-navigation/drawer';
import { drawerRoutes } from './routes.js';

const Drawer = createDrawerNavigator();

export function DrawerNavigator() {
  return (
    <Drawer.Navigator screenOptions={{ headerShown: false, drawerType: 'front' }}>
      {drawerRoutes('admin').map(({ name, screen }) => (
        <Drawer.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Drawer.Navigator>
  );
}
