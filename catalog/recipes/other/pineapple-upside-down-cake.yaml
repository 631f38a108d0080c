title: كيكة الأناناس المقلوبة
aliases: [كيكة الأناناس, كيك أناناس بالكراميل, Pineapple Upside-Down Cake]
about: تُرصّ الفاكهة في قاع القالب، فإذا قُلبت صارت وجهًا لامعًا.
course: sweet
serves: 8
minutes: {prep: 20, cook: 42, wait: 10}
equipment: [فرن, قالب ثابت القاعدة 24 سم]
picture: cake yellow ring
steps:
- do: نمدّ الزبدة في قاع القالب وعلى جوانبه، وننثر السكر البني في القاع ونرصّ فوقه حلقات الأناناس.
  add: [butter 50 g or coconut-oil (مذابة), brown-sugar 90 g, canned-pineapple 340 g (حلقات مصفّاة)]
- do: نخفق البيض بالسكر حتى يشحب، ونتبعه بالزيت وعصير الأناناس والفانيليا.
  add: [egg 2, sugar 130 g, vegetable-oil 90 ml, pineapple-juice 120 ml (أو شراب العلبة), vanilla 1 tsp]
  skill: [whisk]
- do: نقلّب فيه الدقيق والبيكنج باودر، ونسكبه بهدوء كي لا تتحرك الحلقات.
  add: [flour 190 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder]
  skill: [mix-batter]
- do: نخبزها في فرن مسخّن على 175 درجة 42 دقيقة.
  timer: 42
  skill: [bake]
  cue: يغلي الشراب عند الحواف ويخرج العود من الوسط نظيفًا.
- do: ننتظر 10 دقائق فقط، ثم نقلبها على طبق بحذر قبل أن يجمد الشراب.
  wait: 10
