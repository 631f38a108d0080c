title: عجينة السمبوسة
aliases: [عجينة السمبوسك, عجينة سمبوسة مقرمشة, Samosa Dough]
about: أقراص بلا خميرة تُحشى وتُقلى، وقرمشتها من فرك الدقيق بالزيت قبل الماء.
course: bread
labels: [classic, ramadan]
serves: 6
minutes: {prep: 30, cook: 15, wait: 30}
equipment: [نشّابة]
picture: turnovers golden crescent
steps:
- do: نفرك الدقيق والملح بالزيت بأطراف الأصابع.
  add: [flour 300 g, salt 0.75 tsp, vegetable-oil 60 ml]
  skill: [rub-in]
  cue: يصير كالرمل المبلل.
- do: نضيف الماء بالتدريج ونعجن حتى تصير العجينة ملساء أقسى من عجينة الخبز.
  add: [water 130 ml (فاتر)]
  skill: [knead]
- do: نغطيها ونتركها ترتاح 30 دقيقة.
  wait: 30
- do: نفردها بسمك 2 مم ونقطعها دوائر بفوهة كوب واسع، ونبقيها مغطاة كي لا تجف.
  skill: [roll-dough]
- do: نضع في وسط كل دائرة قليلًا من الجبن أو من أي حشوة مطبوخة باردة، ونطويها ونحكم حافتها بشوكة كي لا تتسرب الحشوة فيتطاير الزيت.
  add: [white-cheese 200 g optional (مصفّى ومفتت)]
  skill: [seal-pastry]
- do: نسخّن الزيت إلى 170 درجة في قدر عميقة لا يتجاوز ثلثها، وننزلها فيه برفق ونقليها على دفعات 5 دقائق، ونقلبها مرة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: تصير ذهبية وتظهر على سطحها فقاعات صغيرة.
