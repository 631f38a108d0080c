title: نودلز سريعة بالخضار
aliases: [إندومي, اندومي بالخضار, شعيرية سريعة التحضير, Instant Noodles with Vegetables]
about: نودلز الأكياس مع خضار مشوّحة، تُتبَّل بصلصة الصويا بدل كيس البهارات.
course: main
serves: 2
minutes: {prep: 8, cook: 12}
picture: noodles golden
steps:
- do: نسلق النودلز في ماء يغلي دقيقتين ثم نصفيها. نودلز الأرز تُسلق بحسب عبوتها.
  add: [instant-noodle 2 or rice-noodle 150 g, water]
  timer: 2
  skill: [boil]
  cue: تتفكك خيوطها وتبقى متماسكة.
- do: نشوّح الجزر والفلفل والثوم في الزيت على نار فوق المتوسطة 4 دقائق.
  add: [carrot 1 (أعواد رفيعة), bell-pepper 1 (شرائح), garlic 1 (مفروم), vegetable-oil 1.5 tbsp]
  timer: 4
  skill: [saute]
  cue: تذبل الخضار وتبقى فيها قرمشة.
- do: نضيف النودلز وصلصة الصويا والكاتشب والبصل الأخضر، ونقلّب دقيقة.
  add: [soy-sauce 1.5 tbsp or coconut-aminos, ketchup 1 tbsp, green-onion 2 (مقطع)]
  timer: 1
  cue: تسخن الخيوط وتتلون كلها.
