title: مربين
aliases: [مربيان, مجبوس روبيان, مكبوس روبيان, مربين كويتي, Murabyan]
about: أرز بالروبيان والشبت والكزبرة، يكثر طبخه حين يُفتح موسم الصيد آخر الصيف.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 45, wait: 20}
picture: rice-platter yellow
steps:
- do: نغسل الأرز وننقعه 20 دقيقة.
  add: [basmati-rice 500 g]
  wait: 20
  skill: [soak]
- do: نشوّح البصل في الزيت 10 دقائق.
  add: [onion 3 (مفروم), vegetable-oil 5 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الروبيان والثوم والطماطم والبهارات والشبت والكزبرة الخضراء ونقلب 5 دقائق، ثم نرفع الروبيان.
  add: [shrimp 700 g (مقشر), garlic 5, tomato 2 (مفرومة), gulf-spice 1 tbsp, turmeric 1 tsp, ground-dried-lime 2 tsp, dill 0.5, cilantro 0.5]
  timer: 5
  skill: [saute]
  cue: يصير ورديًا معتمًا.
- do: نضيف الأرز والماء والملح، وحين يغلي نغطيه على نار هادئة 17 دقيقة.
  add: [water 800 ml, salt 2.5 tsp]
  timer: 17
  skill: [absorb-rice]
  cue: يجف الماء.
- do: نعيد الروبيان فوقه ونغطي 5 دقائق.
  timer: 5
  cue: يسخن الروبيان.
