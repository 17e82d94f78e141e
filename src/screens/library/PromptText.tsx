import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { highlightTerms } from '../../search/highlight';
import type { SearchTerm } from '../../search/query';
import { createStyleHook, fonts } from '../../theme';

interface PromptTextProps {
  preview: string;
  searchTerms: SearchTerm[];
}

export function PromptText({ preview, searchTerms }: PromptTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText numberOfLines={4}>
      {highlightTerms(preview, searchTerms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    match: {
      backgroundColor: colors.accentSurface,
      color: colors.accent,
      fontFamily: fonts.semiBold,
    },
  })
);
