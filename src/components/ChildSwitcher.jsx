import { useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { TAB_ROLE } from '../constants/accessibility';
import AppText from './AppText';
import Avatar from './Avatar';

// How much of the previous chip stays visible beside the selected one.
const SCROLL_MARGIN = 80;

const ChildSwitcher = ({ profiles, selectedId, hasNames = true, onSelect }) => {
  const scrollRef = useRef(null);

  const scrollToChip = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x - SCROLL_MARGIN),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-4"
    >
      {profiles.map(child => {
        const isSelected = child.id === selectedId;
        return (
          <Pressable
            key={child.id}
            role={TAB_ROLE}
            aria-label={child.name}
            aria-selected={isSelected}
            onPress={() => onSelect(child.id)}
            onLayout={isSelected ? scrollToChip : undefined}
            className={`min-h-12 flex-row items-center rounded-full border-2 bg-card p-1 active:opacity-70 ${isSelected ? 'border-accent' : 'border-divider'}`}
          >
            <Avatar
              color={child.avatarColor}
              animal={child.avatarAnimal}
              size={40}
            />
            {hasNames && (
              <AppText
                variant="strong"
                className="px-2"
                tone={isSelected ? 'primary' : 'secondary'}
              >
                {child.name}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
};

export default ChildSwitcher;
