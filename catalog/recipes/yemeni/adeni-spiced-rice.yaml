title: رز عدني مبهر
aliases: [رز مبهر يمني, رز مطاعم يمني, Adeni Spiced Rice]
about: أرز الصانونة اليومي، بالكمون الحب والهيل وبقع صفراء على وجهه.
course: side
serves: 4
minutes: {prep: 10, cook: 28, wait: 20}
picture: rice-bowl yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 400 g]
  wait: 20
  skill: [soak]
- do: نشوّح البصل في الزيت مع البهارات الصحيحة 8 دقائق.
  add: [onion 1 (شرائح), vegetable-oil 3 tbsp, cumin-seed 1 tsp, cardamom 4, clove 3, cinnamon-stick 1]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الأرز والماء والملح، وحين يغلي نرش الكركم في بقع ونغطيه على نار هادئة 18 دقيقة.
  add: [water 680 ml, salt 1.5 tsp, turmeric 0.25 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: تتفلفل الحبات.
