import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio } from 'react-native';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { FieldError } from './FieldError';

describe('VoiceOver', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  beforeEach(() => announce.mockClear());

  it('announces a field error', () => {
    render(<FieldError message="Give a reason" />);

    expect(announce).toHaveBeenCalledWith('Give a reason', { queue: true });
  });

  it('announces a danger banner', () => {
    render(<Banner tone="danger" title="1 upload failed" message="Too large" />);

    expect(announce).toHaveBeenCalledWith('1 upload failed. Too large', { queue: true });
  });

  it('does not announce an informational banner', () => {
    render(<Banner message="Saved on this phone" />);

    expect(announce).not.toHaveBeenCalled();
  });
});

describe('AppText', () => {
  it.each([
    [0.85, 'content', 2],
    [2, 'content', 4],
    [3.5, 'content', 4],
    [2, 'chrome', 2],
  ] as const)('at font scale %d limits two-line %s to %d lines', (fontScale, limit, lineCount) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(
      <AppText numberOfLines={2} maxFontSizeMultiplier={fontScaleLimits[limit]}>
        Title
      </AppText>,
    );

    expect(screen.getByText('Title')).toHaveProp('numberOfLines', lineCount);
  });
});
