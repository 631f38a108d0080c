title: محشي ورق عنب مصري
aliases: [ورق عنب بالخلطة المصرية, Egyptian Stuffed Vine Leaves]
about: يؤكل في مصر ساخنًا، بخلطة أرز حمراء ومرق وليمون.
course: main
labels: [classic, ramadan, guests]
serves: 6
minutes: {prep: 80, cook: 60}
picture: rolls green finger
steps:
- do: نغمس ورق العنب في ماء مغلي دقيقتين، ونصفيه ونقص أعناقه.
  add: [vine-leaf 400 g]
  timer: 2
  skill: [blanch]
  cue: يصير زيتوني اللون.
- do: نخلط الأرز بالبصل والطماطم ومعجون الطماطم والبقدونس والشبت والنعناع والزيت والملح والفلفل الأسود.
  add: [short-grain-rice 2 cup, onion 2 (مبشور), tomato 3 (مبشورة), tomato-paste 1 tbsp, parsley 1, dill 0.5, dried-mint 2 tsp, vegetable-oil 4 tbsp, salt 2 tsp, black-pepper 1 tsp]
- do: نضع قليلًا من الخلطة على الوجه الخشن لكل ورقة، ونطوي جانبيها ونلفها.
  skill: [roll-leaves]
- do: نفرش القدر بحلقات البطاطس ونرصّ المحشي وبينه الثوم، ونثقله بطبق.
  add: [potato 1, garlic 6]
- do: نصب المرق الساخن وعصير الليمون، ونغطيه على نار هادئة 55 دقيقة.
  add: [chicken-stock 3 cup or water, lemon-juice 4 tbsp]
  timer: 55
  skill: [simmer]
  cue: يلين الورق وينضج الأرز.
