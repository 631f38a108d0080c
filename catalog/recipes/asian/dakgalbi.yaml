title: داك غالبي
aliases: [دجاج كوري بالخضار, داكالبي, Dakgalbi]
about: طبق مدينة تشونتشون، يُطهى على صاج في وسط المائدة.
course: main
serves: 4
minutes: {prep: 20, cook: 20, wait: 30}
picture: saute red
steps:
- do: نتبل الدجاج بمعجون الفلفل الكوري والفلفل المجروش وصلصة الصويا والسكر والثوم والكاري في الثلاجة 30 دقيقة.
  add: [chicken-thigh 600 g (لقم بلا عظم), gochujang 3 tbsp, gochugaru 1 tbsp, soy-sauce 2 tbsp, sugar 1 tbsp, garlic 4, curry-powder 1 tsp]
  wait: 30
  skill: [marinate]
- do: نضع الزيت والملفوف والبطاطا الحلوة والبصل في مقلاة واسعة، وفوقها الدجاج والماء، ونغطيها على نار متوسطة 10 دقائق.
  add: [vegetable-oil 2 tbsp, cabbage 300 g (مربعات), sweet-potato 200 g (شرائح رقيقة), onion 1 (شرائح), water 80 ml]
  timer: 10
  cue: يذبل الملفوف.
- do: نكشفها ونقلّب 10 دقائق.
  timer: 10
  skill: [saute]
  cue: تلين البطاطا الحلوة والدجاج ناضج من الداخل.
