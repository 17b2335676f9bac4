import { FadeIn, OptionCard, Section } from '../../../components';
import { useAreaOptions } from '../hooks/useAreaOptions';

/** A labelled list of `areas` to choose from. It renders nothing when the list is empty. */
export function AreaCardList({ label, areas, onSelect }) {
  const options = useAreaOptions(areas);

  if (options.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      {options.map((option, index) => (
        <FadeIn key={option.value} index={index}>
          <OptionCard
            icon={option.icon}
            iconTone="neutral"
            title={option.label}
            subtitle={option.description}
            onPress={() => onSelect(option.value)}
          />
        </FadeIn>
      ))}
    </Section>
  );
}
