title: الأرز بالفاكية
aliases: [روز بالفواكه الجافة المغربي, Moroccan Rice with Dried Fruit]
about: أرز أصفر بالزبيب والمشمش، يُقدَّم حول المشوي والدجاج في المناسبات.
course: side
serves: 5
minutes: {prep: 10, cook: 24, wait: 10}
picture: rice-platter yellow
steps:
- do: نقلّب الأرز في الزبدة مع البهارات والملح 3 دقائق.
  add: [rice 350 g (مغسول), butter 30 g or olive-oil, saffron pinch, cinnamon-stick 1, ground-ginger 0.5 tsp, salt 1.25 tsp]
  timer: 3
  cue: تلمع الحبات.
- do: نضيف الماء مغليًا، ونغطيه على نار هادئة 17 دقيقة.
  add: [water 650 ml]
  timer: 17
  skill: [absorb-rice]
  cue: يتشرب الماء.
- do: نقلّب الزبيب والمشمش المجفف مع العسل والماء في مقلاة 4 دقائق.
  add: [raisin 70 g, dried-apricot 80 g (مقطع), honey 1 tbsp, water 4 tbsp]
  timer: 4
  cue: ينتفخ الزبيب.
- do: نضعها على الأرز ونغطيه 10 دقائق، ثم نفككه وننثر اللوز.
  add: [almond 50 g optional (محمص)]
  wait: 10
