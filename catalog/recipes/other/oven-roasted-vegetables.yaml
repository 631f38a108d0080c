title: خضار بالفرن
aliases: [خضار مشوية بالفرن, خضروات محمرة في الفرن, Roasted Vegetables]
about: صينية خضار تتحمر دون صلصة، وتصلح بجانب أي طبق.
course: side
serves: 4
minutes: {prep: 15, cook: 40}
equipment: [فرن, صينية واسعة]
picture: vegetables orange
steps:
- do: نقلّب البطاطس والجزر بزيت الزيتون والملح، ونشويها في فرن مسخّن على 220 درجة 15 دقيقة.
  add: [potato 2 (مكعبات), carrot 2 (أصابع), olive-oil 1 tbsp, salt 0.5 tsp]
  timer: 15
  skill: [roast]
  cue: يجف سطحها وتبدأ تلين.
- do: نتبّل القرنبيط والكوسا والفلفل الرومي والبصل بزيت الزيتون والبابريكا والأوريغانو والملح.
  add: [cauliflower 250 g (زهرات), zucchini 2 (قطع كبيرة), bell-pepper 1 (قطع كبيرة), red-onion 1 (أرباع), olive-oil 2 tbsp, paprika 1 tsp, oregano 1 tsp, salt 0.5 tsp]
- do: نفردها في الصينية دون تكديس، ونعيدها إلى الفرن 25 دقيقة ونقلّبها مرة.
  timer: 25
  skill: [roast]
  cue: تسمرّ الحواف وتنفذ السكين في البطاطس بسهولة.
- do: نقدمها ساخنة، وتبقى في الثلاجة 3 أيام.
