title: بولاو البازلاء
aliases: [مطر بولاو, بلاو هندي, Matar Pulao]
about: أرز أبيض بالبهارات الصحيحة، يُطبخ في الشتاء حين تكون البازلاء حلوة.
course: side
serves: 4
minutes: {prep: 10, cook: 22, wait: 30}
picture: rice-bowl white
steps:
- do: نغسل الأرز وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 300 g]
  wait: 20
- do: نشوّح البهارات الصحيحة والبصل والزنجبيل في السمن 6 دقائق.
  add: [cumin-seed 1 tsp, black-cardamom 1, clove 4, cinnamon-stick 1, onion 1 (شرائح), ginger 10 g (مبشور), ghee 2 tbsp or vegetable-oil]
  timer: 6
  skill: [saute]
  cue: تشقرّ أطراف البصل.
- do: نضيف البازلاء والأرز والماء والملح، وحين يغلي نغطيه على أهدأ نار 14 دقيقة.
  add: [green-pea 200 g, water 530 ml, salt 1.25 tsp]
  timer: 14
  skill: [absorb-rice]
  cue: يجف الماء.
- do: نريحه مغطى 10 دقائق ثم نقلّبه بالشوكة.
  wait: 10
