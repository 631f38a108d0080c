title: كلوب ساندويتش
aliases: [كلوب ساندوتش, ساندويتش كلوب بالدجاج, Club Sandwich]
about: ثلاث طبقات توست تُثبّت بالأعواد وتُقطع مثلثات.
course: main
labels: [classic, kids]
serves: 2
minutes: {prep: 15, cook: 14}
picture: sandwich golden triangle
steps:
- do: نتبّل الدجاج بالملح والفلفل الأسود، ونحمّره في الزيت 5 دقائق لكل وجه.
  add: [chicken-breast 250 g (شرائح رقيقة), salt 0.5 tsp, black-pepper 0.25 tsp, vegetable-oil 1 tbsp]
  timer: 5
  skill: [pan-fry]
  cue: لا أثر للون الوردي.
- do: نحمّص التوست 3 دقائق وندهنه بالمايونيز.
  add: [toast 6 or gluten-free-bread, mayonnaise 3 tbsp or vegan-mayonnaise]
  timer: 3
  cue: يصير ذهبيًا.
- do: نضع الدجاج والخس في الطبقة الأولى، والديك الرومي المدخن والجبن والطماطم في الثانية، ونثبّته بالأعواد ونقطعه.
  add: [lettuce 0.25, smoked-turkey 4 optional, cheddar 40 g optional, tomato 1, toothpick 8]
