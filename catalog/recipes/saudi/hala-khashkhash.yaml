title: حلى الخشخش
aliases: [حلا الخشخش, حلى الشعيرية الباكستانية, حلى خشخش, Hala Khashkhash]
about: طبقتان من الشعيرية المحمّصة بينهما كريمة بيضاء، وسُمّي بصوت قرمشته.
course: sweet
labels: [classic]
serves: 10
minutes: {prep: 15, cook: 15, wait: 200}
equipment: [فرن, خلاط, صينية 20×30 سم]
picture: tray-sweet golden threads
steps:
- do: نكسّر الشعيرية ناعمة، ونقلّبها مع الزبدة في مقلاة واسعة على نار دون المتوسطة 5 دقائق.
  add: [roasted-vermicelli 200 g, butter 60 g]
  timer: 5
  skill: [toast]
  cue: تصير ذهبية غامقة وتفوح رائحتها.
- do: نطفئ النار ونخلطها بالحليب المكثف، ثم نضغط ثلثيها في الصينية.
  add: [condensed-milk 130 g]
- do: نخلط القشطة والزبادي والجبن الكريمي والحليب المكثف في الخلاط حتى تنعم، ونصبها فوق الشعيرية.
  add: [qishta 170 g, yogurt 340 g (كامل الدسم), cream-cheese 100 g, condensed-milk 265 g]
  skill: [blend]
- do: نخبزها في فرن مسخّن على 180 درجة 10 دقائق.
  timer: 10
  skill: [bake]
  cue: تتماسك الحواف ويبقى الوسط يهتز قليلًا دون أن يتلوّن.
- do: نفتّت باقي الشعيرية على وجهها ونتركها تفتر 20 دقيقة.
  wait: 20
- do: نضعها في الثلاجة 3 ساعات ثم نقطّعها مربعات.
  wait: 180
  skill: [set]
