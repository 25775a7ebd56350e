import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../src/components/Icon.jsx';
import { ListGroup } from '../src/components/lists/ListGroup.jsx';
import { ListRow } from '../src/components/lists/ListRow.jsx';
import { Touchable } from '../src/components/Touchable.jsx';
import { COLORS, RADII } from '../src/constants/theme.js';
import { DevelopmentPanel } from './DevelopmentPanel.jsx';

/**
 * A handle on the screen's edge that lists the controls of the stand-ins. A stand-in offers them as
 * `controls: {title, actions: {[label]: Function}}`.
 */
export function StandInMenu({ services }) {
  const [isOpen, setIsOpen] = useState(false);
  const controlGroups = Object.values(services).flatMap(service => service.controls ?? []);

  if (!isOpen) {
    return (
      <Touchable
        testID="stand-in-menu"
        label="Simulations"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="flask" size={11} color={COLORS.white} />
      </Touchable>
    );
  }
  return (
    <DevelopmentPanel title="Simulations" closeLabel="Close" onClose={() => setIsOpen(false)}>
      {controlGroups.map(({ title, actions }) => (
        <ListGroup key={title} title={title}>
          {Object.entries(actions).map(([label, runAction]) => (
            <ListRow
              key={label}
              label={label}
              hasChevron={false}
              onPress={() => {
                setIsOpen(false);
                runAction();
              }}
            />
          ))}
        </ListGroup>
      ))}
    </DevelopmentPanel>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.tile,
    borderBottomLeftRadius: RADII.tile,
    backgroundColor: COLORS.scrim,
  },
});
