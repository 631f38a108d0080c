title: ناسي ليماك
aliases: [أرز ماليزي بجوز الهند, Nasi Lemak]
about: فطور ماليزيا الوطني، أرز دسم تحيط به شطة حلوة وسمك صغير مقرمش.
course: breakfast
serves: 4
minutes: {prep: 25, cook: 40}
equipment: [خلاط]
picture: rice-platter white
steps:
- do: نغسل الأرز ونغليه مع حليب جوز الهند والماء وورق الباندان والملح، ثم نغطيه على أهدأ نار 18 دقيقة.
  add: [jasmine-rice 350 g, coconut-milk 220 ml, water 330 ml, pandan-leaf 2, salt 0.75 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: يجف ويطرى.
- do: نقلي السمك المجفف والفول السوداني في الزيت 5 دقائق ونرفعهما.
  add: [dried-fish 50 g optional (صغير), peanut 60 g optional, vegetable-oil 2 tbsp optional]
  timer: 5
  skill: [pan-fry]
  cue: يتقرمشان.
- do: نليّن الفلفل المجفف بماء مغلي ونطحنه مع البصل والثوم، ونمرس التمر الهندي في الماء ونصفيه، ثم نطهو الكل في الزيت مع السكر والملح على نار هادئة 15 دقيقة.
  add: [dried-chili 12, onion 2, garlic 3, sugar 2 tbsp, salt 0.5 tsp, tamarind 15 g, water 100 ml, vegetable-oil 4 tbsp]
  timer: 15
  skill: [blend, reduce]
  cue: يغمق ويطفو زيته.
- do: نقدم الأرز وحوله صلصة الفلفل والمقليات والخيار والبيض المسلوق.
  add: [cucumber 1 (شرائح), boiled-egg 2 optional]
