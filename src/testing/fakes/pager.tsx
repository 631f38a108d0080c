import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

export default class PagerView extends Component<{ children: ReactNode }> {
  setPageWithoutAnimation() {}

  render() {
    return <View testID="pager" {...this.props} />;
  }
}
