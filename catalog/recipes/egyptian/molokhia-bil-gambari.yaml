title: ملوخية بالجمبري
aliases: [ملوخية إسكندراني, ملوخية بالروبيان, Shrimp Molokhia]
about: ملوخية مدن الساحل، يؤخذ مرقها من قشر الجمبري ورؤوسه.
course: main
serves: 4
minutes: {prep: 30, cook: 35}
picture: soup green
steps:
- do: نقشّر الجمبري وننزع عرقه الأسود، ونغسل القشر والرؤوس.
  add: [shrimp 600 g (بقشره)]
  skill: [clean-seafood]
- do: نغلي القشر والرؤوس في الماء مع البصل والكرفس والملح 20 دقيقة، ثم نصفي المرق.
  add: [water 1.2 l, onion 1, celery 1, salt 1.5 tsp]
  timer: 20
  skill: [simmer]
  cue: يصير المرق برتقاليًا خفيفًا.
- do: نشوّح الجمبري في الزيت مع الكمون والفلفل الحار 3 دقائق.
  add: [vegetable-oil 1 tbsp, cumin 0.5 tsp, green-chili 1 (مفروم)]
  timer: 3
  skill: [saute]
  cue: يتقوس ويصير ورديًا معتمًا.
- do: نقلّب الملوخية في المرق على نار هادئة 5 دقائق، ثم نضيف الجمبري.
  add: [molokhia 500 g (مخروطة)]
  timer: 5
  cue: تبدأ الغليان من الأطراف.
- do: نحمّر الثوم والكزبرة في الزيت دقيقتين، ونصبهما عليها ونطفئ النار.
  add: [garlic 8 (مهروس), coriander 1 tbsp, vegetable-oil 2 tbsp]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
