import { View } from 'react-native';
import { ListRow } from '../lists/ListRow.jsx';
import { BottomSheet } from './BottomSheet.jsx';

/** A sheet of `items`, each holding the props of a ListRow. `children` render above them. */
export function MenuSheet({ title, items, onClose, children }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <View>
        {items.map(item => (
          <ListRow key={item.label} hasChevron={false} {...item} />
        ))}
      </View>
    </BottomSheet>
  );
}
