import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns the route on top of the root stack, or null until the navigator has mounted. */
export function useTopRoute() {
  const navigation = useNavigation();
  const [topRoute, setTopRoute] = useState(null);

  useEffect(() => {
    const updateTopRoute = () => setTopRoute(navigation.getRootState().routes.at(-1));
    updateTopRoute();
    return navigation.addListener('state', updateTopRoute);
  }, [navigation]);

  return topRoute;
}
