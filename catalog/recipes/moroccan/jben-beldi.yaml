title: الجبن البلدي الشفشاوني
aliases: [جبن الشمال, Moroccan Jben]
about: جبن طري تبيعه نساء جبالة ملفوفًا في سعف الدوم.
course: breakfast
serves: 6
minutes: {prep: 15, cook: 15, wait: 360}
picture: dip white
steps:
- do: نسخّن الحليب على نار متوسطة 10 دقائق دون أن يغلي.
  add: [goat-milk 1 l or milk (مبستر)]
  timer: 10
  cue: تظهر فقاعات عند الحافة.
- do: نضيف اللبن الرائب وعصير الليمون، ونحرّك برفق على نار هادئة 5 دقائق.
  add: [buttermilk 1 l, lemon-juice 1 tbsp]
  timer: 5
  skill: [curdle]
  cue: تنفصل الخثرة عن سائل مصفرّ.
- do: نصفيه في الشاش ونخلطه بالملح، ونتركه يقطر في الثلاجة 6 ساعات.
  add: [cheesecloth 1, salt 0.75 tsp]
  wait: 360
  skill: [drain]
