title: أوياكودون
aliases: [أرز ياباني بالدجاج والبيض, Oyakodon]
about: معنى اسمه طبق الأم وصغيرها، لاجتماع الدجاج والبيض فيه.
course: main
serves: 2
minutes: {prep: 10, cook: 12}
picture: rice-bowl yellow
steps:
- do: نغلي الداشي وصلصة الصويا والسكر مع البصل في مقلاة صغيرة 3 دقائق.
  add: [dashi 160 ml or chicken-stock, soy-sauce 2 tbsp or coconut-aminos, sugar 1 tbsp, onion 0.5 (شرائح)]
  timer: 3
  cue: يذبل البصل.
- do: نضيف الدجاج ونطهوه على نار متوسطة 7 دقائق.
  add: [chicken-thigh 250 g (لقم بلا عظم)]
  timer: 7
  skill: [simmer]
  cue: لا أثر للون الوردي.
- do: نخفق البيض قليلًا ونصبه دائريًا، ونغطي المقلاة دقيقتين.
  add: [egg 3]
  timer: 2
  cue: ينعقد ويبقى طريًا.
- do: نزلقه فوق الأرز المطبوخ وننثر البصل الأخضر.
  add: [cooked-rice 400 g (ساخن), green-onion 1]
