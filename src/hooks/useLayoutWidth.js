import { useState } from 'react';

/** Returns a view's width, 0 until it is laid out, and the `onLayout` handler that measures it. */
const useLayoutWidth = () => {
  const [width, setWidth] = useState(0);
  const handleLayout = (event) => setWidth(event.nativeEvent.layout.width);
  return [width, handleLayout];
};

export default useLayoutWidth;
