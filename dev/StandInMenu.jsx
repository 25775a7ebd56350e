import { useState } from 'react';
import { Icon } from '../src/components/Icon.jsx';
import { ListGroup } from '../src/components/lists/ListGroup.jsx';
import { ListRow } from '../src/components/lists/ListRow.jsx';
import { Touchable } from '../src/components/Touchable.jsx';
import { RADII } from '../src/constants/theme.js';
import { useTheme } from '../src/theme/useTheme.js';
import { DevelopmentPanel } from './DevelopmentPanel.jsx';

/**
 * A handle on the screen's edge that lists the controls of the stand-ins. A stand-in offers them as
 * `controls: {title, actions: {[label]: Function}}`.
 */
export function StandInMenu({ services }) {
  const { styles } = useTheme(createStyles);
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
        <Icon name="flask" size={11} color="onDark" />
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

const createStyles = colors => ({
  handle: {
    position: 'absolute',
    top: '45%',
    end: 0,
    width: 15,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: RADII.tile,
    borderBottomStartRadius: RADII.tile,
    backgroundColor: colors.scrim,
  },
});
