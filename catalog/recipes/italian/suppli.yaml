title: سوبلي الأرز بالموزاريلا
aliases: [أصابع الأرز بالجبن, Suppli al Telefono]
about: من مقالي روما، يمتد جبنها بين نصفيها كسلك الهاتف.
course: side
serves: 6
minutes: {prep: 35, cook: 40, wait: 120}
picture: fritters golden oval
steps:
- do: نشوّح البصل في زيت الزيتون 5 دقائق، ثم نقلّب معه الأرز.
  add: [onion 1 (مفروم), olive-oil 2 tbsp, arborio-rice 300 g]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم المصفاة والملح، ثم المرق تدريجيًا، ونحرك على نار متوسطة 20 دقيقة.
  add: [passata 350 g, salt 1 tsp, meat-stock 650 ml]
  timer: 20
  skill: [risotto]
  cue: ينضج الأرز ويجف.
- do: نخلط فيه البارميزان وننشره، ونبرّده في الثلاجة ساعتين.
  add: [parmesan 60 g]
  wait: 120
- do: نشكله أصابع غليظة في قلب كل منها موزاريلا، ونغمسها في البيض ثم البقسماط.
  add: [mozzarella 180 g (أصابع), egg 2 (مخفوق), breadcrumb 150 g or gluten-free-breadcrumb]
  skill: [stuff, bread-coat]
- do: نقليها في زيت غزير حرارته 175 درجة 5 دقائق.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: تتحمر ويذوب قلبها.
