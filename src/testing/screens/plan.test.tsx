import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { launch, onboard } from '@/testing/app';

test('the plan scrolls to today once it is laid out, and not again', async () => {
  jest.setSystemTime(new Date(2027, 0, 13, 12));
  onboard();
  await launch('/plan');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  for (const y of [800, 860])
    fireEvent(screen.getByRole('heading', { name: /^الأربعاء/ }), 'layout', {
      nativeEvent: { layout: { y, height: 200 } },
    });
  expect(scrollTo.mock.calls).toEqual([[{ y: 800, animated: false }]]);
});
