title: سمك سنجاري
aliases: [بوري سنجاري, سمك مفتوح في الفرن, Singari Fish]
about: بوري يُفتح من ظهره كالكتاب ويُغطى بالخضار، على طريقة بورسعيد والإسكندرية.
course: main
labels: [guests]
serves: 4
minutes: {prep: 35, cook: 30}
equipment: [فرن, صينية]
picture: whole-fish red
steps:
- do: نشق السمك من الظهر ونبقي البطن متصلًا وقشره عليه، وننزع الأحشاء والخياشيم، ثم نرفع السلسلة والشوك الكبير ونشطفه.
  add: [grey-mullet 1.5 kg]
  skill: [clean-seafood, debone]
- do: ندهن باطنه بالثوم والكمون وعصير الليمون والملح.
  add: [garlic 8 (مهروس), cumin 1 tbsp, lemon-juice 4 tbsp, salt 1.5 tsp]
- do: نخلط البصل والطماطم والفلفل الرومي والفلفل الحار والكرفس بالزيت والملح، ونفردها عليه في الصينية.
  add: [onion 1 (شرائح رفيعة), tomato 2 (مفرومة), green-bell-pepper 1 (مفروم), green-chili 2, celery 2 (مفروم), olive-oil 4 tbsp, salt 0.5 tsp]
- do: نخبزه في فرن مسخّن مسبقًا على 220 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: يبيضّ السمك ويتفتت وتتحمر الخضار.
