title: أرز بالطماطم الهندي
aliases: [ثاكالي سادام, توماتو رايس, South Indian Tomato Rice]
about: أرز أحمر بالشمر والنعناع يُطبخ في قدر واحدة، ويملأ علب الغداء في جنوب الهند.
course: main
serves: 4
minutes: {prep: 15, cook: 32, wait: 20}
picture: rice-bowl red
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 350 g]
  wait: 20
- do: نشوّح البصل مع الشمر والقرفة وورق الكاري ومعجون الزنجبيل والثوم في الزيت 6 دقائق.
  add: [onion 1 (شرائح), fennel-seed 1 tsp, cinnamon-stick 1, curry-leaf 10, ginger-garlic-paste 1 tbsp, vegetable-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الطماطم والنعناع والبهارات والملح ونطبخ 9 دقائق.
  add: [tomato 450 g (مفرومة), mint 10 g, kashmiri-chili 2 tsp, turmeric 0.25 tsp, salt 1.5 tsp]
  timer: 9
  skill: [reduce]
  cue: تصير الطماطم معجونًا.
- do: نضيف الأرز والماء، وحين يغلي نغطيه على أهدأ نار 16 دقيقة.
  add: [water 550 ml]
  timer: 16
  skill: [absorb-rice]
  cue: يتشرب الماء وتلين الحبة.
