import { ScrollView } from 'react-native';

import { Chip, Row } from '../../../components';
import { applySuggestion, suggestWords } from '../utils/wordSuggestions';

export function WordSuggestions({ text, onChangeText }) {
  const words = suggestWords(text);

  if (words.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      <Row gap="sm">
        {words.map(word => (
          <Chip
            key={word}
            label={word}
            onPress={() => onChangeText(applySuggestion(text, word))}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
