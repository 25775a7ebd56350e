-- The member's deal-breakers: values of EXCLUSION_FILTERS in common/marriagePlans.js.
ALTER TABLE preferences
  ADD COLUMN exclusion_filters text[] NOT NULL DEFAULT '{}'
    CHECK (cardinality(exclusion_filters) <= 3);

-- Each value of EXCLUSION_FILTERS has two bits of an answer mask, one for each excludable answer.
CREATE FUNCTION get_answer_bit_offset(question text) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT 2 * (array_position(
    ARRAY['children', 'location', 'household', 'work', 'finances', 'wedding', 'smoking'], question
  ) - 1)
$$;

CREATE FUNCTION encode_answer(question text, answer text, excludable_answers text[]) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(array_position(excludable_answers, answer), 0) << get_answer_bit_offset(question)
$$;

-- 'either' and a missing answer set no bit, so nothing excludes them.
CREATE FUNCTION build_answer_mask(plans jsonb, smoking text) RETURNS smallint
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN encode_answer('children', plans ->> 'children', '{yes, no}')
       | encode_answer('location', plans ->> 'location', '{stay, abroad}')
       | encode_answer('household', plans ->> 'household', '{own_home, with_family}')
       | encode_answer('work', plans ->> 'work', '{both_work, one_at_home}')
       | encode_answer('finances', plans ->> 'finances', '{husband_provides, shared}')
       | encode_answer('wedding', plans ->> 'wedding', '{small, large}')
       | encode_answer('smoking', smoking, '{sometimes, regularly}');
END
$$;

-- The answers that exclude a candidate: any smoking, or the opposite of the viewer's own answer.
CREATE FUNCTION build_exclusion_mask(viewer_answer_mask smallint, exclusion_filters text[])
RETURNS smallint
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  question text;
  question_mask integer;
  mask integer := 0;
BEGIN
  FOREACH question IN ARRAY exclusion_filters LOOP
    question_mask := 3 << get_answer_bit_offset(question);
    IF question = 'smoking' THEN
      mask := mask | question_mask;
    ELSIF (question_mask & viewer_answer_mask) <> 0 THEN
      mask := mask | (question_mask & ~viewer_answer_mask);
    END IF;
  END LOOP;
  RETURN mask;
END
$$;
