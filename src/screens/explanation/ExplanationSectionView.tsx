import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Formula } from '../../components/formula/Formula';
import { PanelCard } from '../../components/PanelCard';
import type { ExplanationSection } from '../../types/explanation';
import { Paragraph } from './Paragraph';

const CARD_SIDE_PADDING = 8;

export function ExplanationSectionView({
  heading,
  text,
  formulas,
  width,
}: ExplanationSection & { readonly width: number }): ReactElement {
  return (
    <>
      {heading && (
        <AppText role="heading" variant="subtitle" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Paragraph text={text} />
      {formulas && (
        <PanelCard color="background" style={styles.formulas}>
          {formulas.map((source, index) => (
            <Formula
              key={index}
              source={source}
              availableWidth={width - 2 * CARD_SIDE_PADDING}
              testID="explanation-formula"
            />
          ))}
        </PanelCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, marginBottom: -6, fontSize: 16, fontWeight: '700' },
  formulas: { gap: 16, paddingHorizontal: CARD_SIDE_PADDING, paddingVertical: 16 },
});
