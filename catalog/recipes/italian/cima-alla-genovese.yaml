title: تشيما صدر العجل المحشو
aliases: [جيب اللحم المحشو, Cima alla Genovese]
about: جيب من صدر العجل يُخاط على حشوته في جنوة، ويؤكل باردًا.
course: main
serves: 8
minutes: {prep: 50, cook: 140, wait: 360}
equipment: [إبرة طبخ]
picture: roast cream oval
steps:
- do: نشق في صدر العجل جيبًا عميقًا دون أن نثقب جوانبه.
  add: [veal 1.1 kg (صدر بلا عظم)]
- do: نحمّر اللحم المفروم والثوم في زيت الزيتون 8 دقائق ونبرّده.
  add: [minced-beef 250 g, garlic 1 (مفروم), olive-oil 1 tbsp]
  timer: 8
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نخلطه بالبيض والبازلاء والبارميزان والصنوبر والبردقوش والملح. نملأ ثلثي الجيب ونخيطه بغرز متقاربة.
  add: [egg 5, green-pea 100 g, parmesan 60 g optional, pine-nut 25 g optional, marjoram 2 tsp, salt 1 tsp, twine]
  skill: [stuff-whole]
- do: نغمره بماء دافئ مملح مع البصل والجزر، ونطهوه دون غليان ساعتين والقدر نصف مغطى، ونخزه بالإبرة كلما انتفخ.
  add: [water, onion 1, carrot 1]
  timer: 120
  skill: [poach]
  cue: تبلغ حرارة الحشوة 74 درجة.
- do: نرفعه حتى يهدأ بخاره، ونبرّده في الثلاجة تحت ثقل 6 ساعات، ثم ننزع الخيط ونقطعه شرائح.
  wait: 360
