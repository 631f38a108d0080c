title: مرق يمني
aliases: [مرق لحم يمني, مرقة المندي, Yemeni Maraq]
about: مرق لحم أصفر بالحوائج يُشرب في أول الغداء مع عصرة ليمون.
course: soup
labels: [classic]
serves: 6
minutes: {prep: 15, cook: 110}
picture: soup yellow
steps:
- do: نغلي اللحم في الماء 10 دقائق ونرفع رغوته.
  add: [bone-in-lamb 800 g, water 2.5 l]
  timer: 10
  skill: [skim]
  cue: يصفو السطح.
- do: نضيف البصل والثوم والحوائج والهيل والقرفة، ونطهو مغطى على نار هادئة 75 دقيقة.
  add: [onion 2 (مفروم), garlic 4, hawaij 1 tbsp, cardamom 4, cinnamon-stick 1]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف البطاطس والفلفل الحار والملح ونطهو 25 دقيقة.
  add: [potato 2 (أرباع), green-chili 1, salt 2.5 tsp]
  timer: 25
  skill: [simmer]
  cue: تلين البطاطس وينفصل اللحم عن العظم.
- do: نغرفه وننثر الكزبرة الخضراء ونعصر الليمون.
  add: [cilantro 2 tbsp, lime 2]
