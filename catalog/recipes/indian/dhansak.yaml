title: دانساك
aliases: [دنساك, لحم بالعدس البارسي, Dhansak]
about: غداء الأحد عند البارسيين في مومباي، لحم في عدس مهروس مع القرع والباذنجان.
course: main
serves: 6
minutes: {prep: 25, cook: 105}
equipment: [خلاط]
picture: curry brown
steps:
- do: نشوّح البصل في الزيت 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف اللحم ومعجون الزنجبيل والثوم والبهارات ونقلّب 8 دقائق.
  add: [lamb 800 g (قطع كبيرة), ginger-garlic-paste 2 tbsp, garam-masala 2 tsp, coriander 1 tbsp, kashmiri-chili 2 tsp, turmeric 1 tsp, kasuri-methi 1 tbsp]
  timer: 8
  skill: [brown]
  cue: يتحمّر اللحم.
- do: نضيف عدس التور والعدس الأحمر مغسولين مع القرع والباذنجان والطماطم والماء، ونغطي على نار هادئة 75 دقيقة ونحرّك أحيانًا.
  add: [toor-dal 150 g, red-lentil 100 g, pumpkin 250 g (مكعبات), eggplant 150 g (مقشر ومقطع), tomato 2 (مفرومة), water 1.4 l]
  timer: 75
  skill: [stew]
  cue: يطرى اللحم وتُهرس الحبة بسهولة.
- do: نرفع اللحم ونطحن الباقي، ونمرس التمر الهندي في مغرفة من المرق الساخن ونصفيه فوقه، ثم نعيد اللحم مع الجاجري والملح ونطهو 10 دقائق.
  add: [tamarind 20 g (لب بلا بذور), jaggery 1 tbsp, salt 2.5 tsp]
  timer: 10
  skill: [blend, simmer]
  cue: تصير الصلصة ثخينة ملساء.
