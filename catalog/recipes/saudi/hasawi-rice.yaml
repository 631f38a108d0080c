title: عيش حساوي
aliases: [رز حساوي, أرز حساوي, Hasawi Red Rice]
about: أرز أحمر يُزرع في واحة الأحساء، يحتاج ماء أكثر ووقتًا أطول من الأبيض.
course: main
serves: 5
minutes: {prep: 20, cook: 130, wait: 60}
picture: rice-platter brown
steps:
- do: نغسل الأرز الحساوي الأحمر وننقعه ساعة.
  add: [red-rice 450 g (حساوي)]
  wait: 60
  skill: [soak]
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 3 (مفروم), vegetable-oil 4 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر البصل.
- do: نضيف الثوم والطماطم والبهارات واللومي والملح والماء، ونطهو مغطى 60 دقيقة.
  add: [garlic 5, tomato 2 (مفرومة), gulf-spice 1.5 tbsp, dried-lime 2, salt 2.5 tsp, water 1.6 l]
  timer: 60
  skill: [simmer]
  cue: يقارب اللحم النضج.
- do: نضيف الأرز مصفى ونطهوه مغطى على نار هادئة 55 دقيقة. إن بقي مرق بعد نضجه كشفنا القدر حتى يجف، ثم نصب السمن.
  add: [ghee 2 tbsp or olive-oil]
  timer: 55
  skill: [absorb-rice]
  cue: تتفتح الحبات ويجف المرق.
