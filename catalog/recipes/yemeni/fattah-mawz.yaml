title: فتة موز
aliases: [فتة الموز, فتة بالموز, فتة موز يمنية, فتة موز بالعسل, Yemeni Banana Fattah]
about: خبز ملوح يُحمَّص في السمن ثم يُسقى بالحليب ويُقلَّب مع الموز، وتُختم به وجبة السمك في مطاعم عدن.
course: sweet
serves: 4
minutes: {prep: 10, cook: 8}
picture: fatteh golden
steps:
- do: نقطّع الخبز قطعًا صغيرة، ونحمّصه في السمن في مقلاة واسعة على نار متوسطة 4 دقائق مع التقليب.
  add: [mulawah 250 g or tannour-bread, ghee 3 tbsp or coconut-oil]
  timer: 4
  skill: [toast]
  cue: تصير أطرافه ذهبية مقرمشة.
- do: نرفع المقلاة عن النار، ونهرس الموز بالشوكة في طبق هرسًا خشنًا تبقى فيه قطع صغيرة.
  add: [banana 4 (ناضج منقّط القشرة)]
  skill: [mash]
- do: نضيف الموز والحليب والهيل إلى الخبز، ونقلّب على نار هادئة 4 دقائق ونحن نضغط بظهر الملعقة.
  add: [milk 150 ml or coconut-milk, ground-cardamom 0.25 tsp optional]
  timer: 4
  cue: يلين الخبز ولا يبقى سائل في قاع المقلاة.
- do: ننقل الفتة إلى طبق ونسوّي وجهها، ثم نصب العسل وننثر حبة البركة ونقدّمها ساخنة.
  add: [honey 3 tbsp, nigella 0.5 tsp optional]
