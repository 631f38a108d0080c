title: محشي فلفل
aliases: [فليفلة محشية, محشي فلفل رومي, فلفل محشي بالأرز واللحم, محشي فليفلة, فلفلة معمرة, Stuffed Peppers]
about: فلفل حلو محشو بالأرز واللحم، وهو أسهل المحاشي لأنه لا يحتاج إلى حفر.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 55}
picture: stuffed green
steps:
- do: نقطع رؤوس الفلفل ونحتفظ بها أغطية، وننزع البذور.
  add: [green-bell-pepper 8 (متوسط الحجم)]
  skill: [chop]
- do: نخلط الأرز باللحم والبصل والطماطم والبقدونس والزيت والبهارات والملح.
  add: [short-grain-rice 250 g (مغسول), minced-beef 300 g, onion 1 (مفروم ناعمًا), tomato 2 (مفرومة), parsley 0.5 (مفروم), olive-oil 2 tbsp, seven-spice 1.5 tsp, salt 1.25 tsp]
- do: نملأ كل حبة إلى ثلاثة أرباعها دون كبس، ونعيد غطاءها، ونرصّها واقفة في قدر تضيق بها.
  skill: [stuff]
- do: نذيب معجون الطماطم في الماء مع الثوم والنعناع المجفف والملح، ونسقي كل حبة منه ونصب الباقي حولها.
  add: [tomato-paste 3 tbsp, water 750 ml (ساخن), garlic 3 (مهروس), dried-mint 1 tsp, salt 0.5 tsp]
- do: حين يغلي المرق نغطي القدر ونطهو على نار هادئة 50 دقيقة.
  timer: 50
  skill: [simmer]
  cue: ينضج الأرز في أعلى الحبة ويبلغ قلب الحشوة 74 درجة.
