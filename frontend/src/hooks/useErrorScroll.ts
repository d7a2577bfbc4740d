import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

interface ErrorScroll {
  /** For the view that wraps the scrolling content. */
  contentRef: RefObject<View | null>;
  /** The value of `ErrorViewsContext` for that content. */
  errorViews: Set<View>;
  scrollToFirstError(): Promise<void>;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls `scrollViewRef` to `topMargin` px above the topmost `FieldError` of its content. */
export function useErrorScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  topMargin: number,
): ErrorScroll {
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  async function scrollToFirstError(): Promise<void> {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    const errorTops = await Promise.all([...errorViews].map((view) => measureTop(view, content)));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...errorTops) - topMargin) });
  }

  return { contentRef, errorViews, scrollToFirstError };
}
