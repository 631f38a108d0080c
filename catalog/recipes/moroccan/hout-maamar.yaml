title: الحوت المعمّر في الفرن
aliases: [سمك معمر مغربي, Moroccan Stuffed Fish]
about: سمكة كبيرة تُنزع شوكتها وتُحشى بالشعيرية والروبيان، وتتوسط موائد الضيافة الساحلية.
course: main
labels: [guests]
serves: 5
minutes: {prep: 45, cook: 52, wait: 8}
equipment: [فرن]
picture: whole-fish red
steps:
- do: نقشّر السمكة وننظفها، ثم نفصل شوكتها الوسطى من جهة البطن ونقصّها عند الرأس والذيل ونسحبها.
  add: [sea-bass 1.6 kg]
  skill: [clean-seafood, debone]
- do: نخلط الكزبرة الخضراء والثوم والبهارات والملح وعصير الليمون وزيت الزيتون، وندهن السمكة بنصفها.
  add: [cilantro 1 (مفرومة), garlic 6, paprika 1 tbsp, cumin 2 tsp, salt 2 tsp, lemon-juice 4 tbsp, olive-oil 6 tbsp]
- do: ننقع شعيرية الأرز في ماء ساخن 8 دقائق، ثم نصفيها ونقصّها.
  add: [rice-vermicelli 100 g, water]
  wait: 8
- do: نشوّح الروبيان مع باقي الشرمولة والشعيرية والزيتون 5 دقائق.
  add: [shrimp 250 g or mushroom (بلا قشر), green-olive 60 g (حلقات)]
  timer: 5
  skill: [saute]
  cue: تسخن الحشوة ويجف ماؤها.
- do: نحشو السمكة ونغلقها بأعواد الأسنان، ونضعها في صينية فوق الطماطم والفلفل الرومي.
  add: [toothpick 6, tomato 3 (حلقات), green-bell-pepper 2 (حلقات)]
  skill: [stuff]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 45 دقيقة ونسقيها بعصارتها، ثم ننزع الأعواد.
  timer: 45
  skill: [roast]
  cue: يبيضّ السمك عند الظهر ويتفتت.
